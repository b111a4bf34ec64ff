import {createBox, createColumns, createStack} from '../layout/containers.js';
import {createText} from '../layout/content.js';
import {createBody} from './body.js';
import {
  COLUMN_GAP,
  createBadge,
  createFooterRow,
  createHowToPay,
  createLogoRow,
  createParty,
  createSection,
  createTextSections,
} from './sections.js';

function createDetails({details, template}, styles) {
  const {headerText, accent} = template.colors;
  return createColumns(
    details.map(({label, value}, index) => {
      const align = index === details.length - 1 ? 'right' : 'left';
      const valueStyle = {
        ...styles.strong,
        size: 12.5,
        lineHeight: 17,
        color: headerText,
        align,
      };
      return {
        content: createSection(label, [createText(value, valueStyle)], {
          ...styles.label,
          color: accent,
          align,
        }),
      };
    }),
    COLUMN_GAP,
  );
}

function createHeader(view, styles) {
  const {headerText, headerFill} = view.template.colors;
  const name = createText(view.business.name, {
    ...styles.strong,
    size: 16,
    lineHeight: 22,
    color: headerText,
  });
  const title = createStack([
    createText(view.label.toUpperCase(), {
      ...(styles.isCompact
        ? {size: 28, lineHeight: 32}
        : {size: 40, lineHeight: 52}),
      weight: 'bold',
      color: headerText,
      align: 'right',
    }),
    createBadge(view.badge, styles),
  ]);
  return createBox(
    createStack(
      [
        createColumns(
          [
            {content: createLogoRow(view.business.logo, name, 6)},
            {content: title, width: 176},
          ],
          COLUMN_GAP,
        ),
        createDetails(view, styles),
      ],
      view.badge || styles.isCompact ? 8 : 28,
    ),
    {
      padding: [0, 0, styles.isCompact ? 14 : 24],
      paint: (pdf, {y, height}) =>
        pdf.rect(0, 0, pdf.page.width, y + height).fill(headerFill),
    },
  );
}

function createFooter(view, styles, pageLabel) {
  const {headerText: color, headerFill} = view.template.colors;
  return createBox(
    createFooterRow(
      view.closing,
      pageLabel,
      {...styles.body, color},
      'semibold',
    ),
    {
      padding: [16, 0, 21],
      paint: (pdf, {y, height}) =>
        pdf.rect(0, y, pdf.page.width, height).fill(headerFill),
    },
  );
}

export function createBannerLayout(view, styles) {
  const {shortNotes, longNotes, terms, approval} = createTextSections(
    view,
    styles,
  );
  return {
    margins: {top: 42, right: 48, bottom: 68, left: 48},
    content: createStack(
      [
        createHeader(view, styles),
        createColumns(
          [
            {content: createParty(view.clientLabel, view.client, styles)},
            {content: createParty('From', view.business, styles, 'right')},
          ],
          COLUMN_GAP,
        ),
        createBody(view, styles, [
          shortNotes,
          createHowToPay(view, styles),
          approval,
        ]),
        longNotes,
        terms,
      ],
      styles.sectionGap,
    ),
    createFooter: pageLabel => createFooter(view, styles, pageLabel),
  };
}
