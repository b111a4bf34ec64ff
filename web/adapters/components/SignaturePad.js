import {useEffect, useEffectEvent, useRef} from 'react';
import CanvasSignaturePad from 'signature_pad';
import {hasSignatureExtent} from '~domain/signatures';
import {LIGHT_COLORS} from '~theme/colors';

/** `devicePixelRatio` is below 1 in a zoomed-out window, which would shrink the image. */
const PIXEL_RATIO = 2;

const SignaturePad = ({onChange, onDrawingChange}) => {
  const canvasRef = useRef(null);

  const handleStrokeBegin = useEffectEvent(() => onDrawingChange?.(true));
  const handleStrokeEnd = useEffectEvent(strokes => {
    const canvas = canvasRef.current;
    onDrawingChange?.(false);
    if (hasSignatureExtent(strokes, canvas.getBoundingClientRect())) {
      onChange(canvas.toDataURL('image/png'));
    }
  });

  useEffect(() => {
    const canvas = canvasRef.current;
    canvas.width = canvas.offsetWidth * PIXEL_RATIO;
    canvas.height = canvas.offsetHeight * PIXEL_RATIO;
    canvas.getContext('2d').scale(PIXEL_RATIO, PIXEL_RATIO);

    const pad = new CanvasSignaturePad(canvas, {
      penColor: LIGHT_COLORS.onPaper,
      backgroundColor: LIGHT_COLORS.paper,
    });
    pad.addEventListener('beginStroke', () => handleStrokeBegin());
    pad.addEventListener('endStroke', () => handleStrokeEnd(pad.toData()));
    return () => pad.off();
  }, []);

  return <canvas ref={canvasRef} aria-label="Signature" style={CANVAS_STYLE} />;
};

const CANVAS_STYLE = {flex: 1, width: '100%', minHeight: 0};

export default SignaturePad;
