// Hermes has neither crypto.getRandomValues, which uuid calls, nor
// TextDecoder, which ensure-string calls. Entry points import this file first.
import 'react-native-get-random-values';
import {TextDecoder as TextDecoderPolyfill} from '@exodus/bytes/encoding-lite.js';

global.TextDecoder = TextDecoderPolyfill;

// Hermes on iOS rejects a time zone alias, such as Asia/Kolkata or US/Pacific,
// until it has read that alias as the device's default, which this call does.
Intl.DateTimeFormat();
