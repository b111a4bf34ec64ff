import Eraser from 'lucide-react-native/icons/eraser';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {FieldFrame, Icon, Pressable, Text} from '~components/common';
import {useAdapters} from '~context/AdaptersContext';
import {useScrollOnFocus} from '~hooks/ui/useScrollOnFocus';
import {
  createThemedStyles,
  ICON_SIZES,
  RADII,
  SIZES,
  SPACING,
  TONES,
} from '~theme';

const PAD_HEIGHT = 260;

/** Holds a PNG data URL, or `''` until the strokes are more than a dot. */
const SignatureField = ({control, name, onDrawingChange}) => {
  const styles = useStyles();
  const {SignaturePad} = useAdapters().components;
  const {field, fieldState} = useController({control, name});
  const frameRef = useScrollOnFocus(field.ref);
  const [clearCount, setClearCount] = useState(0);
  const [hasStrokes, setHasStrokes] = useState(false);

  const handleDrawingChange = isDrawing => {
    setHasStrokes(true);
    onDrawingChange(isDrawing);
  };

  const clearSignature = () => {
    setClearCount(clearCount + 1);
    setHasStrokes(false);
    field.onChange('');
  };

  return (
    <FieldFrame
      ref={frameRef}
      label="Signature"
      error={fieldState.error?.message}>
      <View style={[styles.pad, fieldState.invalid && styles.invalid]}>
        <SignaturePad
          key={clearCount}
          onChange={field.onChange}
          onDrawingChange={handleDrawingChange}
        />
        <View style={styles.baseline}>
          <Text variant="caption" color={TONES.grey.text} align="center">
            Sign above the line
          </Text>
        </View>
        {hasStrokes && (
          <Pressable
            aria-label="Clear signature"
            style={styles.clearButton}
            onPress={clearSignature}>
            <Icon
              icon={Eraser}
              size={ICON_SIZES.sm}
              color={TONES.orange.text}
            />
            <Text variant="bodyMedium" color={TONES.orange.text}>
              Clear
            </Text>
          </Pressable>
        )}
      </View>
    </FieldFrame>
  );
};

const useStyles = createThemedStyles(colors => ({
  pad: {
    height: PAD_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: RADII.input,
    backgroundColor: colors.paper,
  },
  invalid: {borderColor: colors.error},
  baseline: {
    position: 'absolute',
    right: SPACING.xl,
    bottom: SPACING.xl,
    left: SPACING.xl,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: TONES.grey.fill,
    pointerEvents: 'none',
  },
  clearButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.card,
  },
}));

export default SignatureField;
