import {
  alignToPageBottom,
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
import {alignTextRight} from '../text/textStyles.js';
import {createBody} from './body.js';
import {
  COLUMN_GAP,
  createBadge,
  createHowToPay,
  createLines,
  createParty,
  createSection,
  createTextSections,
  getContactLines,
} from './sections.js';

const LOGO_HEIGHT = 28;
// The headline's caption already states the deadline.
const SIDEBAR_DETAIL_KEYS = ['number', 'issued'];

function createSidebarRow(sidebar, content) {
  return createColumns([{content: sidebar, width: 148}, {content}], COLUMN_GAP);
}

function createHeader({business, headline, badge}, styles) {
  const name = createText(business.name, {
    ...styles.body,
    size: 12,
    lineHeight: 18,
  });
  const identity = createColumns(
    [
      {content: centerElementVertically(name, LOGO_HEIGHT)},
      {
        content: createImage(business.logo, {
          height: LOGO_HEIGHT,
          align: 'right',
        }),
        width: 130,
      },
    ],
    COLUMN_GAP,
  );
  const amount = createSection(
    headline.label,
    [
      createSingleLineText(headline.value, {
        ...styles.body,
        ...(styles.isCompact
          ? {size: 34, lineHeight: 40}
          : {size: 48, lineHeight: 60}),
        weight: 'light',
      }),
      createText(headline.caption, {size: 12, color: styles.label.color}),
    ],
    styles.label,
  );
  const status = createBox(createBadge(badge, styles), {
    padding: [styles.isCompact ? 24 : 37, 0, 0],
  });
  return createStack([
    identity,
    createBox(
      createColumns([{content: amount}, {content: status, width: 100}]),
      {padding: styles.isCompact ? [4, 0, 0] : [42, 0, 30]},
    ),
  ]);
}

function createFooter(styles, pageLabel) {
  return createBox(
    createSingleLineText(pageLabel, alignTextRight(styles.small)),
    {
      padding: [0, 0, 32],
    },
  );
}

function createDetails({details}, styles) {
  return details
    .filter(({key}) => SIDEBAR_DETAIL_KEYS.includes(key))
    .map(({label, value}) =>
      createSection(label, [createText(value, styles.body)], styles.label),
    );
}

export function createHeadlineLayout(view, styles) {
  const {isCompact} = styles;
  const {shortNotes, longNotes, terms, approval} = createTextSections(
    view,
    styles,
  );
  const howToPay = createHowToPay(view, styles, styles.small);
  const contact = createSection(
    'Contact',
    [createLines(getContactLines(view.business), styles.small)],
    styles.label,
  );
  const sidebar = createStack(
    [
      ...createDetails(view, styles),
      createParty(view.clientLabel, view.client, styles),
      shortNotes,
      isCompact && howToPay,
      isCompact && contact,
    ],
    18,
  );
  const body = createStack(
    [createBody(view, styles), approval, longNotes, terms],
    styles.sectionGap,
  );
  return {
    margins: {top: 56, right: 64, bottom: 56, left: 64},
    content: createStack(
      [
        createHeader(view, styles),
        createSidebarRow(createBox(sidebar, {padding: [5, 0, 0]}), body),
        !isCompact && alignToPageBottom(createSidebarRow(contact, howToPay)),
      ],
      styles.sectionGap,
    ),
    createFooter: pageLabel => createFooter(styles, pageLabel),
  };
}
