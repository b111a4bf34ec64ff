import {z} from 'zod/v3';
import {createNumberSchema} from './fields.js';

const MAX_DIGIT_COUNT = 9;
const NUMBER_MESSAGE = `Enter a whole number with up to ${MAX_DIGIT_COUNT} digits`;

export const nextNumberSchema = z.object({
  nextNumber: createNumberSchema(NUMBER_MESSAGE)
    .int(NUMBER_MESSAGE)
    .positive(NUMBER_MESSAGE)
    .lt(10 ** MAX_DIGIT_COUNT, NUMBER_MESSAGE),
});
