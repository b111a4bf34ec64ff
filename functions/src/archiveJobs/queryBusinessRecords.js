export function queryBusinessRecords({db, business}, table) {
  return db.collection(table).where('businessId', '==', business.id);
}
