import {
  alignToPageBottom,
  createBox,
  createColumns,
  createStack,
} from '../layout/containers.js';
import {createText} from '../layout/content.js';
import {
  createBorderPainter,
  createBottomRulePainter,
  createTopRulePainter,
} from '../layout/painters.js';
import {createTable} from '../layout/table.js';
import {alignTextRight} from '../text/textStyles.js';
import {createBody} from './body.js';
import {
  COLUMN_GAP,
  createBadge,
  createFooterRow,
  createHowToPay,
  createLines,
  createLogoRow,
  createParty,
  createTextSections,
} from './sections.js';

function createHeader({business, label, badge, template}, styles) {
  const {rule} = template.colors;
  const identity = createStack([
    createText(business.name, {...styles.strong, size: 15, lineHeight: 22}),
    createLines(
      [business.addressLines.join(', '), business.contact, business.taxNumber],
      styles.secondary,
    ),
  ]);
  const title = createStack(
    [
      createText(label.toUpperCase(), {
        ...alignTextRight(styles.strong),
        size: 22,
        lineHeight: 28,
        letterSpacing: 1.5,
      }),
      createBadge(badge, styles),
    ],
    4,
  );
  const header = createBox(
    createColumns(
      [
        {content: createLogoRow(business.logo, identity, 0)},
        {content: title, width: 110},
      ],
      COLUMN_GAP,
    ),
    {
      padding: [0, 0, styles.sectionGap],
      paint: createBottomRulePainter(rule, 2),
    },
  );
  return createBox(header, {
    padding: [0, 0, 3],
    paint: createBottomRulePainter(rule),
  });
}

function createDetails({details, template}, styles) {
  const {border} = template.colors;
  const columns = [
    {key: 'label', width: 90, style: styles.body},
    {key: 'value', style: alignTextRight(styles.body)},
  ];
  const rows = details.map(({key, label, value}) => ({
    label,
    value:
      key === 'deadline'
        ? createText(value, alignTextRight(styles.strong))
        : value,
  }));
  return createBox(
    createTable({
      columns,
      rows,
      paddingX: 10,
      paddingY: 3.5,
      paintRow: createTopRulePainter(border),
    }),
    {paintBorder: createBorderPainter(border, columns)},
  );
}

function createFooter(view, styles, pageLabel) {
  return createBox(createFooterRow(view.closing, pageLabel, styles.small), {
    padding: [9, 0, 32],
    paint: createTopRulePainter(view.template.colors.rule),
  });
}

export function createLetterheadLayout(view, styles) {
  const {shortNotes, longNotes, terms, approval} = createTextSections(
    view,
    styles,
  );
  const howToPay = createHowToPay(view, styles);
  const howToPayBox = createBox(howToPay, {
    padding: [11, 15, 13],
    paintBorder: createBorderPainter(view.template.colors.border),
  });
  return {
    margins: {top: 48, right: 48, bottom: 68, left: 48},
    content: createStack(
      [
        createHeader(view, styles),
        createColumns(
          [
            {content: createParty(view.clientLabel, view.client, styles)},
            {content: createDetails(view, styles), width: 200},
          ],
          COLUMN_GAP,
        ),
        createBody(view, styles, [
          shortNotes,
          styles.isCompact && howToPay,
          approval,
        ]),
        longNotes,
        terms,
        !styles.isCompact && alignToPageBottom(howToPayBox),
      ],
      styles.sectionGap,
    ),
    createFooter: pageLabel => createFooter(view, styles, pageLabel),
  };
}
