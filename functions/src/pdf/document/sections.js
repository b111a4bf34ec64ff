import {PALETTE} from '../../../domain/templates/templateStyles.js';
import {
  avoidPageBreak,
  centerElementVertically,
  createBox,
  createColumns,
  createStack,
} from '../layout/containers.js';
import {
  createImage,
  createSingleLineText,
  createText,
} from '../layout/content.js';
import {
  createBottomRulePainter,
  createFillPainter,
} from '../layout/painters.js';
import {measureLine} from '../text/lines.js';

export const COLUMN_GAP = 20;

const LOGO_HEIGHT = 52;
const MAX_LOGO_WIDTH = 130;
// Longer notes would leave a narrow column beside an empty one.
const MAX_SIDE_NOTES_LENGTH = 300;

/** Returns null when every one of `children` is falsy. */
export function createSection(label, children, labelStyle) {
  const content = createStack(children);
  return (
    content &&
    avoidPageBreak(
      createStack([createText(label.toUpperCase(), labelStyle), content]),
    )
  );
}

export function createLines(lines, style) {
  return createStack(lines.map(line => createText(line, style)));
}

export function getContactLines({addressLines, phone, email, taxNumber}) {
  return [...addressLines, phone, email, taxNumber];
}

/** `party` is null on a draft that has no client. */
export function createParty(label, party, styles, align) {
  return (
    party &&
    createSection(
      label,
      [
        createText(party.name, {...styles.strong, align}),
        createLines(getContactLines(party), {...styles.body, align}),
      ],
      {...styles.label, align},
    )
  );
}

/** Puts `logo`, on a white tile as wide as it needs, to the left of `content`. */
export function createLogoRow(logo, content, tilePadding) {
  const textColumn = {content: centerElementVertically(content, LOGO_HEIGHT)};
  if (!logo) {
    return textColumn.content;
  }
  return (pdf, width) => {
    const image = pdf.openImage(logo);
    const height = LOGO_HEIGHT - 2 * tilePadding;
    const logoColumn = {
      width: Math.min(
        MAX_LOGO_WIDTH,
        (height * image.width) / image.height + 2 * tilePadding,
      ),
      content: createBox(createImage(image, {height}), {
        padding: [tilePadding],
        paint: createFillPainter(PALETTE.paper, 6),
      }),
    };
    return createColumns([logoColumn, textColumn], 12)(pdf, width);
  };
}

/** Returns the right-aligned status pill, or null when `badge` is absent. */
export function createBadge(badge, styles) {
  if (!badge) {
    return null;
  }
  const text = badge.label.toUpperCase();
  const style = {
    ...styles.label,
    size: 8.5,
    lineHeight: 20,
    color: badge.colors.text,
    align: 'center',
  };
  const content = createBox(createText(text, style), {
    paint: createFillPainter(badge.colors.fill, 10),
  });
  return (pdf, width) =>
    createColumns([
      {},
      {content, width: measureLine(pdf, text, style).width + 22},
    ])(pdf, width);
}

export function createHowToPay({howToPay}, styles, textStyle = styles.body) {
  return (
    howToPay &&
    createSection(
      'How to pay',
      [
        createText(howToPay.urlText, {
          ...textStyle,
          weight: 'semibold',
          link: howToPay.url,
        }),
        createLines(howToPay.lines, textStyle),
      ],
      styles.label,
    )
  );
}

export function createFooterRow(closing, pageLabel, style, closingWeight) {
  return createColumns([
    {content: createText(closing, {...style, weight: closingWeight})},
    {content: createSingleLineText(pageLabel, {...style, align: 'right'})},
  ]);
}

function createApproval({approval, template}, styles) {
  const signature = createBox(createImage(approval.signature, {height: 48}), {
    padding: [2, 0, 4],
    paint: createBottomRulePainter(template.colors.border),
  });
  return createSection(
    approval.label,
    [
      signature &&
        createBox(createColumns([{content: signature, width: 190}]), {
          padding: [0, 0, 5],
        }),
      createText(approval.name, styles.strong),
      createText(approval.time, styles.secondary),
    ],
    styles.label,
  );
}

/** Returns the text sections. At most one of `shortNotes` and `longNotes` is set. */
export function createTextSections(view, styles) {
  const notes = createSection(
    'Notes',
    [createText(view.notes, styles.body)],
    styles.label,
  );
  return {
    [view.notes.length > MAX_SIDE_NOTES_LENGTH ? 'longNotes' : 'shortNotes']:
      notes,
    terms: createSection(
      'Terms',
      [createText(view.terms, styles.small)],
      styles.label,
    ),
    approval: view.approval && createApproval(view, styles),
  };
}
