import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {messageSchema} from '~domain/schemas/message';
import {reportError} from '~errors/reportError';
import {usePickImages} from '~hooks/media/usePickImages';
import {usePermissionPrompt} from '~hooks/notifications/useNotificationPermission';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {sendMessage} from '~redux/chat/sendMessage';
import {draftChanged} from '~redux/reducers/chatSlice';
import {selectDraft} from '~redux/selectors/chat';

export const MAX_ATTACHMENT_COUNT = 10;

export function useMessageDraft(channel) {
  return useSelector(state => selectDraft(state, channel));
}

/** Each of `images` becomes a message, and `text` the caption of the first. */
export function useComposer(channel) {
  const dispatch = useDispatch();
  const pickImages = usePickImages();
  const promptForPermission = usePermissionPrompt();
  const text = useMessageDraft(channel);
  const [images, setImages] = useState([]);
  const {data: body, error} = messageSchema.shape.body.safeParse(text);

  const setText = value => dispatch(draftChanged({channel, text: value}));
  const removeImage = image =>
    setImages(current => current.filter(other => other !== image));

  const {run: attachImages} = useAsyncAction(async source => {
    const maxCount = MAX_ATTACHMENT_COUNT - images.length;
    const picked = await pickImages({source, maxCount, purpose: 'message'});
    setImages(current => [...current, ...picked]);
  });

  // Only what was queued leaves the composer, so a failure loses nothing.
  const {run: sendMessages} = useAsyncAction(async () => {
    const [firstImage, ...otherImages] = images;
    await dispatch(sendMessage({channel, body, image: firstImage}));
    setText('');
    removeImage(firstImage);
    for (const image of otherImages) {
      await dispatch(sendMessage({channel, body: '', image}));
      removeImage(image);
    }
    // A reply is the first notification that the sender would miss.
    promptForPermission().catch(reportError);
  });

  return {
    text,
    images,
    error: error?.issues[0].message,
    canAttach: images.length < MAX_ATTACHMENT_COUNT,
    canSend: !error && (body !== '' || images.length > 0),
    setText,
    attachImages,
    removeImage,
    sendMessages,
  };
}
