import {readFileSync} from 'node:fs';
import {renderTemplatePreview} from '~components/business/renderTemplatePreview';
import {getSetupDefaults} from '~screens/setup/getSetupDefaults';

test.each([300, 400, 500, 600, 700])(
  'embeds the Poppins %i file that the client pages load',
  weight => {
    const expectedBase64 = readFileSync(
      require.resolve(
        `@fontsource/poppins/files/poppins-latin-${weight}-normal.woff2`,
      ),
      'base64',
    );
    const business = getSetupDefaults({email: '', regionalSettings: {}});

    expect(renderTemplatePreview({business, now: 0})).toContain(
      `font-weight: ${weight}; src: url(data:font/woff2;base64,${expectedBase64})`,
    );
  },
);
