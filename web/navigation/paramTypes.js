// A route param is a string in the URL unless its route gives it one of these types.
import {dateSchema} from '~domain/schemas/fields';

/** A URL whose `parse` throws opens the first tab. */
export const DATE_RANGE_PARAM = {
  parse(text) {
    const [startText, endText] = text.split('_');
    return {
      startDate: dateSchema.parse(startText),
      endDate: dateSchema.parse(endText),
    };
  },
  stringify: ({startDate, endDate}) => `${startDate}_${endDate}`,
};

export const JSON_PARAM = {
  parse: text => JSON.parse(text),
  stringify: value => (value ? JSON.stringify(value) : undefined),
};

/** Stays out of the URL, because it refers to state that a reload discards. */
export const TRANSIENT_PARAM = {
  parse: () => undefined,
  stringify: () => undefined,
};
