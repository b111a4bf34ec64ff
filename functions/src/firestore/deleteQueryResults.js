const PAGE_SIZE = 100;

/** Reads only ids, a page at a time, and passes each to `deleteDocument(ref)`. */
export async function deleteQueryResults(
  query,
  deleteDocument = ref => ref.delete(),
) {
  const pageQuery = query.select().limit(PAGE_SIZE);
  let page;
  do {
    page = await pageQuery.get();
    await Promise.all(page.docs.map(({ref}) => deleteDocument(ref)));
  } while (page.size === PAGE_SIZE);
}
