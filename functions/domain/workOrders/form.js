import {z} from 'zod/v3';
import {getEpochMs, getLocalDate, getLocalTime} from '../dates/calendar.js';
import {HOUR_MS} from '../dates/durations.js';
import {isDiscount} from '../documents/lineItems.js';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../limits.js';
import {createTextSchema, dateSchema, idSchema} from '../schemas/fields.js';
import {workOrderFieldsSchema} from '../schemas/workOrder.js';
import {splitLines} from '../text.js';
import {findWorkOrderIssue} from './validation.js';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

/** The form holds dates and times as the business's clock shows them. */
export function convertIntervalToFields({start, end}, timeZone) {
  return {
    startDate: getLocalDate(start, timeZone),
    startTime: getLocalTime(start, timeZone),
    endDate: getLocalDate(end, timeZone),
    endTime: getLocalTime(end, timeZone),
  };
}

export function convertFieldsToInterval(fields, timeZone) {
  return {
    start: getEpochMs(fields.startDate, fields.startTime, timeZone),
    end: getEpochMs(fields.endDate, fields.endTime, timeZone),
  };
}

function getNextFullHour(now, timeZone) {
  const time = now + HOUR_MS;
  const hour = getLocalTime(time, timeZone).slice(0, 2);
  return getEpochMs(getLocalDate(time, timeZone), `${hour}:00`, timeZone);
}

/** Crew read a work order, so it takes neither prices nor discount lines. */
export function getFieldsFromQuote({clientId, lineItems}) {
  const checklist = lineItems
    .filter(lineItem => !isDiscount(lineItem))
    .map(({id, description}) => ({
      id,
      text: splitLines(description).join(' '),
    }));
  const title = checklist[0]?.text.slice(0, MAX_NAME_LENGTH) ?? '';
  return {clientId, title, checklist};
}

/** Crew cannot read clients, so a work order holds a copy of these fields. */
export function getClientContactFields({name, phone}) {
  return {clientName: name, clientPhone: phone};
}

/** `source` is a work order, or the fields that a new one starts with. */
export function buildFormValues(source, {now, timeZone}) {
  const {
    clientId = null,
    title = '',
    address = '',
    assigneeIds = [],
    checklist = [],
    start = getNextFullHour(now, timeZone),
    end = start + DEFAULT_DURATION_MS,
  } = source;
  return {
    clientId,
    title,
    address,
    ...convertIntervalToFields({start, end}, timeZone),
    assigneeIds,
    checklist: checklist.map(({id, text}) => ({id, text})),
    note: '',
  };
}

/** Blank checklist items are dropped. */
export function createWorkOrderFormSchema(timeZone) {
  return workOrderFieldsSchema
    .pick({clientId: true, title: true, address: true, assigneeIds: true})
    .extend({
      startDate: dateSchema,
      startTime: z.string(),
      endDate: dateSchema,
      endTime: z.string(),
      checklist: z
        .array(
          z.object({
            id: idSchema,
            text: createTextSchema(MAX_DESCRIPTION_LENGTH),
          }),
        )
        .transform(items => items.filter(item => item.text !== '')),
      note: createTextSchema(MAX_NOTES_LENGTH),
    })
    .superRefine((values, context) => {
      const issue = findWorkOrderIssue({
        ...convertFieldsToInterval(values, timeZone),
        checklist: values.checklist,
        notes: [values.note],
      });
      if (issue) {
        const endField =
          values.endDate < values.startDate ? 'endDate' : 'endTime';
        context.addIssue({
          code: 'custom',
          path: [issue.field === 'end' ? endField : issue.field],
          message: issue.message,
        });
      }
    });
}
