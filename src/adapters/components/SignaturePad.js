import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import {hasSignatureExtent} from '~domain/signatures';
import {useTheme} from '~theme';

// Hides the library's own frame and buttons.
const PAD_CSS = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

const SignaturePad = ({onChange, onDrawingChange}) => {
  const {colors} = useTheme();
  const canvasRef = useRef(null);
  const layoutRef = useRef(null);

  const handleStrokes = json => {
    if (hasSignatureExtent(JSON.parse(json), layoutRef.current)) {
      canvasRef.current.readSignature();
    }
  };

  return (
    <View
      style={styles.pad}
      onLayout={event => {
        layoutRef.current = event.nativeEvent.layout;
      }}>
      <SignatureCanvas
        ref={canvasRef}
        penColor={colors.onPaper}
        backgroundColor={colors.paper}
        webStyle={PAD_CSS}
        nestedScrollEnabled
        onBegin={() => onDrawingChange?.(true)}
        onEnd={() => {
          onDrawingChange?.(false);
          canvasRef.current.getData();
        }}
        onGetData={handleStrokes}
        onOK={onChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pad: {flex: 1},
});

export default SignaturePad;
