import {PALETTE} from '../../domain/templates/templateStyles.js';

const {page, paper, navy, secondaryText, border, band, link} = PALETTE;

const TABLE =
  'table role="presentation" width="100%" cellpadding="0" cellspacing="0" border="0"';
const FONT =
  "font-family:Poppins,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;line-height:1.5;word-break:break-word";
const SMALL_TEXT = `${FONT};font-size:13px;color:${secondaryText}`;

// Mail clients drop style sheets, and Outlook lays out only tables.
export const EMAIL_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<title>{{subject}}</title>
</head>
<body style="margin:0;background:${page}">
<${TABLE} bgcolor="${page}"><tr><td align="center" style="padding:16px">
<!--[if mso]><table role="presentation" width="520"><tr><td><![endif]-->
<${TABLE} style="max-width:520px">
  <tr><td bgcolor="${paper}" style="padding:20px;border:1px solid ${border};border-radius:14px">
    <${TABLE}><tr>
      {{#sender.logoUrl}}
      <td width="40" style="padding-right:12px"><img src="{{.}}" alt="" width="40" style="display:block;border:0;max-height:56px;object-fit:contain"></td>
      {{/sender.logoUrl}}
      <td style="${FONT};font-size:16px;font-weight:600;color:${navy}">{{sender.name}}</td>
    </tr></table>
    <${TABLE} style="margin-top:16px;border-top:1px solid ${border}">
      {{#paragraphs}}
      <tr><td style="padding-top:14px;${FONT};font-size:15px;color:${navy}">{{.}}</td></tr>
      {{/paragraphs}}
    </table>
    {{#highlight}}
    <${TABLE} style="margin-top:16px"><tr>
      <td align="center" bgcolor="${band}" style="padding:16px;border-radius:10px;${SMALL_TEXT}">
        <div>{{highlight.label}}</div>
        <div style="font-size:26px;font-weight:600;color:${navy}">{{highlight.value}}</div>
        <div>{{highlight.caption}}</div>
      </td>
    </tr></table>
    {{/highlight}}
    {{#action}}
    <${TABLE} style="margin-top:16px">
      <tr><td align="center" bgcolor="${navy}" style="border-radius:8px;mso-padding-alt:14px">
        <a href="{{url}}" style="display:block;padding:14px;${FONT};font-size:15px;font-weight:600;color:${paper};text-decoration:none">{{label}}</a>
      </td></tr>
      <tr><td align="center" style="padding-top:14px;${SMALL_TEXT}">
        No account needed. You can also open<br>
        <a href="{{url}}" style="color:${link};font-weight:500;word-break:break-all">{{urlText}}</a>
      </td></tr>
    </table>
    {{/action}}
    {{#closingLines.length}}
    <${TABLE} style="margin-top:16px;border-top:1px solid ${border}"><tr>
      <td style="padding-top:14px;${SMALL_TEXT}">{{#closingLines}}<div>{{.}}</div>{{/closingLines}}</td>
    </tr></table>
    {{/closingLines.length}}
  </td></tr>
  <tr><td align="center" style="padding:12px;${SMALL_TEXT};font-size:12px">{{#footerLines}}<div>{{.}}</div>{{/footerLines}}</td></tr>
</table>
<!--[if mso]></td></tr></table><![endif]-->
</td></tr></table>
</body>
</html>`;
