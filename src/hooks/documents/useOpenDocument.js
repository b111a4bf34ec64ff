import {useNavigation} from '@react-navigation/native';

const DOCUMENT_ROUTES = {
  quote: {name: 'Quote', idParam: 'quoteId'},
  invoice: {name: 'Invoice', idParam: 'invoiceId'},
};

/** Returns `openDocument(kind, documentId, params)`. A draft opens in the editor. */
export function useOpenDocument() {
  const navigation = useNavigation();

  return function openDocument(kind, documentId, params) {
    const {name, idParam} = DOCUMENT_ROUTES[kind];
    navigation.push(name, {[idParam]: documentId, ...params});
  };
}
