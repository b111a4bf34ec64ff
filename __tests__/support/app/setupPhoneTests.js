import '@testing-library/react-native/dont-cleanup-after-each';
import {configure} from '@testing-library/react-native';
import {setLogLevel} from 'firebase/firestore';
import './mockNativeLibraries';
import '~support/retryEmulatorFaults';

// Updates arrive from the emulators at any time, so they cannot be inside act().
global.IS_REACT_ACT_ENVIRONMENT = false;

// Node parses a response outside Jest's realm, where `Array` is another constructor.
jest.spyOn(Response.prototype, 'json').mockImplementation(async function () {
  return JSON.parse(await this.text());
});

// Covers a function's cold start on a loaded machine.
configure({asyncUtilTimeout: 30000});

// The SDK logs every connection that a test drops on purpose.
setLogLevel('silent');
