/** By `ArchiveItem.label`. */
export const ITEM_LABELS = {
  reopened: {
    label: 'Reopened',
    tone: 'orange',
    message:
      'A payment was reversed. This PDF is replaced when the invoice is paid again.',
  },
  void: {
    label: 'Void',
    tone: 'grey',
    message: 'The invoice was voided after this PDF was saved.',
  },
};
