import {
  alignToPageBottom,
  centerVertically,
  createBox,
  createColumns,
  createStack,
} from '../layout/containers.js';
import {
  createImage,
  createSingleLineText,
  createText,
} from '../layout/content.js';
import {alignRight} from '../text/textStyles.js';
import {createBody} from './body.js';
import {
  createBadge,
  createHowToPay,
  createLines,
  createParty,
  createRemarks,
  createSection,
  getContactLines,
  SECTION_GAP,
} from './sections.js';

const LOGO_HEIGHT = 28;

function createSidebarRow(sidebar, content) {
  return createColumns(
    [{content: sidebar, width: 148}, {content}],
    SECTION_GAP,
  );
}

function createHeader({business, headline, badge}, styles) {
  const name = createText(business.name, {
    ...styles.body,
    size: 12,
    lineHeight: 18,
  });
  const identity = createColumns(
    [
      {content: centerVertically(name, LOGO_HEIGHT)},
      {
        content: createImage(business.logo, {
          height: LOGO_HEIGHT,
          align: 'right',
        }),
        width: 130,
      },
    ],
    SECTION_GAP,
  );
  const amount = createSection(
    headline.label,
    [
      createSingleLineText(headline.value, {
        ...styles.body,
        size: 48,
        lineHeight: 60,
        weight: 'light',
      }),
      createText(headline.caption, {size: 12, color: styles.label.color}),
    ],
    styles.label,
  );
  const status = createBox(createBadge(badge, styles), {padding: [37, 0, 0]});
  return createStack([
    identity,
    createBox(
      createColumns([{content: amount}, {content: status, width: 100}]),
      {padding: [42, 0, 24]},
    ),
  ]);
}

function createFooter(styles, pageLabel) {
  return createBox(createSingleLineText(pageLabel, alignRight(styles.small)), {
    padding: [0, 0, 32],
  });
}

export function createHeadlineLayout(view, styles) {
  const {shortNotes, longNotes, terms, approval} = createRemarks(view, styles);
  const sidebar = createStack(
    [
      ...view.details.map(({label, value}) =>
        createSection(label, [createText(value, styles.body)], styles.label),
      ),
      createParty(view.clientLabel, view.client, styles),
      shortNotes,
    ],
    14,
  );
  const contact = createSection(
    'Contact',
    [createLines(getContactLines(view.business), styles.small)],
    styles.label,
  );
  const howToPay = createHowToPay(view, styles, styles.small);
  return {
    margins: {top: 56, right: 64, bottom: 56, left: 64},
    content: createStack(
      [
        createHeader(view, styles),
        createSidebarRow(
          createBox(sidebar, {padding: [5, 0, 0]}),
          createStack(
            [createBody(view, styles), approval, longNotes, terms],
            SECTION_GAP,
          ),
        ),
        (contact || howToPay) &&
          alignToPageBottom(createSidebarRow(contact, howToPay)),
      ],
      SECTION_GAP,
    ),
    createFooter: pageLabel => createFooter(styles, pageLabel),
  };
}
