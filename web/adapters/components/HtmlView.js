import DocumentFrame from './DocumentFrame';

// The sandbox runs no script. The origin is kept so that the fonts load.
const HtmlView = ({html}) => (
  <DocumentFrame title="Preview" sandbox="allow-same-origin" srcDoc={html} />
);

export default HtmlView;
