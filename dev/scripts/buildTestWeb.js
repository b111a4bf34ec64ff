// Builds the browser app as for a release, but from the dev entry point.
import {buildWebApp} from '../runner/buildWebApp.js';

buildWebApp({entry: 'dev/web.js', outputDirectory: process.argv[2]});
