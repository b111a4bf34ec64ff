import {useRef} from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import {useTheme} from '~theme';

// Hides the library's own frame and buttons.
const PAD_CSS = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

const SignaturePad = ({onChange, onDrawingChange}) => {
  const {colors} = useTheme();
  const canvasRef = useRef(null);

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={colors.onPaper}
      backgroundColor={colors.paper}
      webStyle={PAD_CSS}
      nestedScrollEnabled
      onBegin={() => onDrawingChange?.(true)}
      onEnd={() => {
        onDrawingChange?.(false);
        canvasRef.current.readSignature();
      }}
      onOK={onChange}
    />
  );
};

export default SignaturePad;
