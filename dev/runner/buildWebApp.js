import {cp, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import Metro from 'metro';

async function writePage(outputDirectory, settings) {
  const html = await readFile('web/index.html', 'utf8');
  const json = JSON.stringify(settings).replaceAll('<', '\\u003c');
  await writeFile(
    `${outputDirectory}/index.html`,
    html.replace(/<script id="settings".*?>/, startTag => startTag + json),
  );
}

/** Copies each imported image to the URL that the bundle requests it from. */
async function copyAssets(outputDirectory, assets) {
  for (const {files, httpServerLocation} of assets) {
    for (const file of files) {
      await cp(
        file,
        path.join(outputDirectory, httpServerLocation, path.basename(file)),
      );
    }
  }
}

export async function buildWebApp({entry, outputDirectory, settings = {}}) {
  await rm(outputDirectory, {recursive: true, force: true});
  await cp('web/public', outputDirectory, {recursive: true});
  await cp('src/assets/fonts', `${outputDirectory}/fonts`, {recursive: true});
  await writePage(outputDirectory, settings);
  const {assets} = await Metro.runBuild(
    await Metro.loadConfig({config: 'metro.web.config.js'}),
    {entry, platform: 'web', out: `${outputDirectory}/app.js`, assets: true},
  );
  await copyAssets(outputDirectory, assets);
}
