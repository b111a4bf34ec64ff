import {hasSignatureExtent} from '~domain/signatures';

const PAD_SIZE = {width: 300, height: 200};

const createStroke = (...xValues) => ({points: xValues.map(x => ({x, y: 50}))});

test.each([
  ['no stroke', false, []],
  ['a dot', false, [createStroke(50)]],
  ['a 19-pixel line', false, [createStroke(50, 69, 75)]],
  ['a 20-pixel line', true, [createStroke(50, 70, 76)]],
  ['a stroke of two points', false, [createStroke(50, 150)]],
  ['a line that leaves the pad', false, [createStroke(290, 299, 340, 380)]],
  ['two dots 20 pixels apart', true, [createStroke(50), createStroke(70)]],
])('hasSignatureExtent of %s is %s', (_, expected, strokes) => {
  expect(hasSignatureExtent(strokes, PAD_SIZE)).toBe(expected);
});
