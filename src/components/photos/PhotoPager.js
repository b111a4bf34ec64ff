import {useEffect, useRef, useState} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {usePhotoSource, useThumbnailSource} from '~hooks/media/usePhotoSource';
import PhotoImage from './PhotoImage';
import ZoomableView from './ZoomableView';

const UNAVAILABLE_MESSAGES = {
  uploaded: 'This photo will load when you have a connection.',
  pending: 'This photo hasn’t arrived from the phone that took it yet.',
  failed: 'This photo couldn’t be uploaded.',
};

/** Shows the thumbnail until the full photo is on this phone. */
const PhotoPage = ({photo}) => {
  const fullSource = usePhotoSource(photo);
  const thumbnailSource = useThumbnailSource(photo);
  const source = fullSource.uri ? fullSource : thumbnailSource;
  return (
    <PhotoImage
      alt={photo.caption || 'Photo'}
      source={source}
      resizeMode="contain"
      // Android keeps every pixel for zooming.
      resizeMethod="scale"
      color="onHeaderSecondary"
      unavailableMessage={UNAVAILABLE_MESSAGES[source.uploadState]}
    />
  );
};

/** Shows `photos[index]`, and reports a swipe through `onChangeIndex`. */
const PhotoPager = ({photos, index, onChangeIndex}) => {
  const {width} = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [zoomedPhotoId, setZoomedPhotoId] = useState(null);
  const listRef = useRef(null);
  const pageOffsetRef = useRef(index * width);

  if (zoomedPhotoId !== null && zoomedPhotoId !== photos[index].id) {
    setZoomedPhotoId(null);
  }

  // Follows a change of `index` or `width` that no swipe has caused.
  useEffect(() => {
    if (pageOffsetRef.current !== index * width) {
      listRef.current.scrollToOffset({offset: index * width, animated: false});
    }
  }, [index, width]);

  const handleScroll = ({nativeEvent}) => {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (photos[nearestIndex]) {
      pageOffsetRef.current = nearestIndex * width;
      onChangeIndex(nearestIndex);
    }
  };

  // On Android a Modal is outside the app's gesture root.
  return (
    <GestureHandlerRootView>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        focusable
        scrollEnabled={zoomedPhotoId === null}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={index}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, pageIndex) => ({
          index: pageIndex,
          length: width,
          offset: pageIndex * width,
        })}
        renderItem={({item}) => (
          <ZoomableView
            width={width}
            height={height}
            isZoomed={item.id === zoomedPhotoId}
            onZoomChange={isZoomed =>
              setZoomedPhotoId(isZoomed ? item.id : null)
            }>
            <PhotoPage photo={item} />
          </ZoomableView>
        )}
        scrollEventThrottle={16}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onScroll={handleScroll}
      />
    </GestureHandlerRootView>
  );
};

export default PhotoPager;
