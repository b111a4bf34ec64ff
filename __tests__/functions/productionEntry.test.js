import {createFunctions} from '~server/createFunctions';
import * as productionFunctions from '../../functions/index';

jest.mock('firebase-functions/core');

test('functions/index.js exports every function of createFunctions', () => {
  expect(Object.keys(productionFunctions).sort()).toEqual(
    Object.keys(createFunctions({})).sort(),
  );
});
