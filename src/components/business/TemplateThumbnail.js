import {View} from 'react-native';
import Svg, {Image, Path, Rect} from 'react-native-svg';
import {PALETTE, TEMPLATE_STYLES} from '~domain/templates/templateStyles';
import {createThemedStyles} from '~theme';

const WIDTH = 90;
const HEIGHT = 120;
const LOGO_SIZE = 14;

/** Each stroke is `[key of the template's colours, width, path]`. */
const DRAWINGS = {
  A: {
    logoPosition: {x: 8, y: 8},
    strokes: [
      ['text', 3, 'M26 13h20'],
      ['text', 5, 'M60 13h22M58 102h24'],
      ['rule', 1.2, 'M8 28h74'],
      ['tableFill', 9, 'M8 54.5h74'],
      [
        'border',
        0.6,
        'M8 50h74v36H8zM8 59h74M8 68h74M8 77h74M50 50v36M66 50v36',
      ],
      [
        'border',
        1.5,
        'M26 19h14M8 35h22M8 41h16M12 63.5h24M12 72.5h28M12 81.5h20M60 93h22',
      ],
    ],
  },
  B: {
    logoPosition: {x: 8, y: 10},
    strokes: [
      ['headerFill', 34, 'M0 17h90'],
      ['headerText', 7, 'M52 17h30'],
      ['text', 3, 'M8 44h24'],
      ['tableFill', 9, 'M8 57h74M8 75h74'],
      [
        'headerSecondaryText',
        2,
        'M12 57h30M64 57h14M12 66h30M64 66h14M12 75h30M64 75h14',
      ],
      ['accent', 16, 'M42 96h40'],
      ['text', 5, 'M54 96h24'],
      ['headerFill', 7, 'M0 117h90'],
    ],
  },
  C: {
    logoPosition: {x: 67, y: 8},
    strokes: [
      ['text', 2, 'M10 14h22M58 108h22'],
      ['text', 9, 'M10 41h42'],
      ['border', 0.8, 'M10 64h70M10 76h70M10 88h70M10 100h70'],
      [
        'border',
        2,
        'M10 31h14M10 51h24M10 70h28M68 70h12M10 82h28M68 82h12M10 94h28M68 94h12',
      ],
    ],
  },
};

/** A schematic of the template's page layout. */
const TemplateThumbnail = ({template, logoUri}) => {
  const styles = useStyles();
  const {colors} = TEMPLATE_STYLES[template];
  const {logoPosition, strokes} = DRAWINGS[template];
  const logoFrame = {...logoPosition, width: LOGO_SIZE, height: LOGO_SIZE};
  return (
    <View aria-hidden style={styles.page}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none">
        {strokes.map(([colorKey, width, path]) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colors[colorKey]}
            strokeWidth={width}
          />
        ))}
        <Rect
          {...logoFrame}
          rx={3}
          fill={logoUri ? PALETTE.paper : PALETTE.border}
        />
        {logoUri && <Image {...logoFrame} href={{uri: logoUri}} />}
      </Svg>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  page: {
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 5,
    backgroundColor: colors.paper,
  },
}));

export default TemplateThumbnail;
