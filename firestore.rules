rules_version = '2';

// Whatever is not allowed below is denied, including every hard delete. The
// limits mirror functions/domain/limits.js. See docs/security.md.
service cloud.firestore {
  match /databases/{database}/documents {

    // The caller. Reading a missing document or field is an error, which denies.

    function getRecord(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getCaller() {
      return getRecord('members', request.auth.uid);
    }

    function isMember(record) {
      return request.auth != null
        && getCaller().active == true
        && getCaller().businessId == record.businessId;
    }

    function hasOwnerRole(record) {
      return isMember(record) && getCaller().role == 'owner';
    }

    function canAccessWorkOrder(record, workOrderId) {
      let workOrder = getRecord('workOrders', workOrderId);
      return isMember(record)
        && workOrder.businessId == record.businessId
        && (getCaller().role == 'owner' || request.auth.uid in workOrder.assigneeIds);
    }

    // Conditions that every write shares.

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isUnset(record, field) {
      return record.get(field, null) == null;
    }

    // No update lists `ownerField` or businessId as writable, so on an update
    // the incoming values are the stored ones.
    function isSubscribedRecordOwner(ownerField) {
      let record = request.resource.data;
      return request.auth.uid == record[ownerField]
        && getRecord('businesses', record.businessId).subscriptionActive == true;
    }

    function hasValidTimestamps(record) {
      return record.syncedAt == request.time
        && isIntegerInRange(record.updatedAt, 0, (request.time + duration.value(5, 'm')).toMillis());
    }

    function isValidCreate(id, fields) {
      let record = request.resource.data;
      return isId(id)
        && record.keys().hasOnly(fields.concat(['businessId', 'createdAt', 'updatedAt', 'syncedAt']))
        && isEpochMs(record.createdAt)
        && hasValidTimestamps(record);
    }

    // Last-write-wins. An equal updatedAt passes, so that a phone can replay a
    // write after a lost response. A tombstone accepts only such a replay.
    function isValidUpdate(fields) {
      let record = request.resource.data;
      let writableFields = isUnset(resource.data, 'deletedAt')
        ? fields.concat(['updatedAt', 'syncedAt'])
        : ['syncedAt'];
      return getChangedFields().hasOnly(writableFields)
        && hasValidTimestamps(record)
        && record.updatedAt >= resource.data.updatedAt
        && (isUnset(record, 'deletedAt') || isEpochMs(record.deletedAt));
    }

    // Field types. `matches` tests the whole string.

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim() != '';
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isAmount(value) {
      return isIntegerInRange(value, -99999999999, 99999999999);
    }

    // The upper bound is the start of the year 9999.
    function isEpochMs(value) {
      return isIntegerInRange(value, 0, 253370764800000);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isOptionalEmail(value) {
      return isText(value, 254) && value.matches('([^@\\s,;<>]+@[^@\\s,;<>]+)?');
    }

    function isOptionalMediaUrl(value) {
      return value == null || value.matches('/media/[A-Za-z0-9_-]{1,200}');
    }

    // Content that quotes and invoices share. Rules cannot iterate over a list,
    // so the server validates lineItems and recalculates the totals at send.

    function getDocumentFields() {
      return ['clientId', 'lineItems', 'notes', 'subtotal', 'tax', 'total'];
    }

    function isValidDocument(document) {
      return (document.clientId == null || isId(document.clientId))
        && isList(document.lineItems, 500)
        && isText(document.notes, 10000)
        && isAmount(document.subtotal)
        && isAmount(document.tax)
        && isAmount(document.total);
    }

    // Collections that a record's owner writes.

    match /businesses/{id} {
      function getBusinessFields() {
        return [
          'name', 'logoUrl', 'address', 'phone', 'email', 'taxNumber', 'taxLabel',
          'taxRatePct', 'termsDays', 'paymentInstructions', 'termsText', 'template',
          'invoicePrefix', 'reminderDays', 'timeZone', 'locale', 'country'
        ].concat(resource.data.get('currencyLocked', false) == true ? [] : ['currency']);
      }

      function isValidBusiness(business) {
        return isRequiredText(business.name, 200)
          && isOptionalMediaUrl(business.logoUrl)
          && isText(business.address, 500)
          && isText(business.phone, 50)
          && isOptionalEmail(business.email)
          && isText(business.taxNumber, 200)
          && isRequiredText(business.taxLabel, 200)
          && business.taxRatePct is number
          && business.taxRatePct >= 0
          && business.taxRatePct <= 30
          && business.currency.matches(
            'AED|AUD|BRL|CAD|CHF|CLP|CZK|DKK|EUR|GBP|HKD|ILS|INR|JPY|KES|KRW|'
            + 'MXN|MYR|NGN|NOK|NZD|PHP|PLN|RON|SEK|SGD|THB|TRY|UAH|USD|VND|ZAR')
          && isIntegerInRange(business.termsDays, 0, 90)
          && isText(business.paymentInstructions, 10000)
          && isText(business.termsText, 10000)
          && business.template in ['A', 'B', 'C']
          && isText(business.invoicePrefix, 20)
          && isList(business.reminderDays, 10)
          && business.timeZone.matches('[A-Za-z0-9_+:/-]{1,64}')
          && business.locale.matches('[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8}){0,10}')
          && business.country.matches('[A-Z]{2}');
      }

      allow read: if isMember(resource.data);
      allow update: if hasOwnerRole(resource.data)
        && isSubscribedRecordOwner('ownerId')
        && isValidUpdate(getBusinessFields())
        && isValidBusiness(request.resource.data);
    }

    match /clients/{id} {
      function getClientFields() {
        return ['name', 'email', 'phone', 'address', 'archived'];
      }

      function canWriteClient(client) {
        return hasOwnerRole(client)
          && isSubscribedRecordOwner('ownerId')
          && isRequiredText(client.name, 200)
          && isOptionalEmail(client.email)
          && isText(client.phone, 50)
          && isText(client.address, 500)
          && client.archived is bool;
      }

      allow read: if hasOwnerRole(resource.data);
      allow create: if canWriteClient(request.resource.data)
        && isValidCreate(id, getClientFields().concat(['ownerId']));
      allow update: if canWriteClient(request.resource.data)
        && isValidUpdate(getClientFields());
    }

    match /catalogItems/{id} {
      function getCatalogItemFields() {
        return ['description', 'unitPrice', 'taxable'];
      }

      function canWriteCatalogItem(item) {
        return hasOwnerRole(item)
          && isSubscribedRecordOwner('ownerId')
          && isRequiredText(item.description, 5000)
          && isAmount(item.unitPrice)
          && item.taxable is bool;
      }

      allow read: if hasOwnerRole(resource.data);
      allow create: if canWriteCatalogItem(request.resource.data)
        && isValidCreate(id, getCatalogItemFields().concat(['ownerId']));
      allow update: if canWriteCatalogItem(request.resource.data)
        && isValidUpdate(getCatalogItemFields().concat(['deletedAt']));
    }

    match /quotes/{id} {
      function getQuoteFields() {
        return getDocumentFields().concat(['validUntil']);
      }

      function isValidQuote(quote) {
        return isValidDocument(quote) && isDate(quote.validUntil);
      }

      function canWriteDraftQuote(quote) {
        return quote.status == 'draft'
          && hasOwnerRole(quote)
          && isSubscribedRecordOwner('ownerId')
          && isValidQuote(quote);
      }

      function canReviseQuote(quote) {
        let revision = quote.pendingRevision;
        return quote.status in ['sent', 'viewed', 'declined']
          && hasOwnerRole(quote)
          && isSubscribedRecordOwner('ownerId')
          && (revision == null || (revision.keys().hasOnly(getQuoteFields()) && isValidQuote(revision)));
      }

      allow read: if hasOwnerRole(resource.data);
      allow create: if canWriteDraftQuote(request.resource.data)
        && isValidCreate(id, getQuoteFields().concat(['ownerId', 'status']));
      allow update: if canWriteDraftQuote(request.resource.data)
        && isValidUpdate(getQuoteFields().concat(['deletedAt']));
      allow update: if canReviseQuote(request.resource.data)
        && isValidUpdate(['pendingRevision']);
    }

    match /invoices/{id} {
      function getInvoiceFields() {
        return getDocumentFields().concat(['dueDate', 'reminderDays']);
      }

      function canWriteDraftInvoice(invoice) {
        return invoice.status == 'draft'
          && hasOwnerRole(invoice)
          && isSubscribedRecordOwner('ownerId')
          && isValidDocument(invoice)
          && isDate(invoice.dueDate)
          && isList(invoice.reminderDays, 10);
      }

      // True if no payment, quote or work order refers to `invoice`.
      function isUnreferenced(invoice) {
        return invoice.amountPaid == 0
          && invoice.get('paymentIds', []) == []
          && isUnset(invoice, 'quoteId')
          && isUnset(invoice, 'workOrderId');
      }

      allow read: if hasOwnerRole(resource.data);
      allow create: if canWriteDraftInvoice(request.resource.data)
        && isValidCreate(id, getInvoiceFields().concat(['ownerId', 'status', 'amountPaid']))
        && request.resource.data.amountPaid == 0;
      allow update: if canWriteDraftInvoice(request.resource.data)
        && isValidUpdate(getInvoiceFields().concat(['deletedAt']))
        && (isUnset(request.resource.data, 'deletedAt') || isUnreferenced(resource.data));
    }

    match /photos/{id} {
      function canWritePhoto(photo) {
        return canAccessWorkOrder(photo, photo.workOrderId)
          && isSubscribedRecordOwner('ownerId')
          && isOptionalMediaUrl(photo.url)
          && isText(photo.caption, 200)
          && isEpochMs(photo.takenAt)
          && photo.uploadState in ['pending', 'uploaded', 'failed'];
      }

      allow read: if hasOwnerRole(resource.data)
        || canAccessWorkOrder(resource.data, resource.data.workOrderId);
      allow create: if canWritePhoto(request.resource.data)
        && isValidCreate(id, ['ownerId', 'workOrderId', 'takenAt', 'url', 'caption', 'uploadState']);
      allow update: if canWritePhoto(request.resource.data)
        && isValidUpdate(['url', 'caption', 'uploadState', 'deletedAt']);
    }

    match /messages/{id} {
      function canAccessChannel(message) {
        return message.channel == 'team'
          ? isMember(message)
          : canAccessWorkOrder(message, message.channel);
      }

      function canWriteMessage(message) {
        return canAccessChannel(message)
          && isSubscribedRecordOwner('senderId')
          && message.clientTempId == id
          && isText(message.body, 4000)
          && message.hasPhoto is bool
          && isOptionalMediaUrl(message.photoUrl)
          && isEpochMs(message.sentAt);
      }

      allow read: if hasOwnerRole(resource.data) || canAccessChannel(resource.data);
      allow create: if canWriteMessage(request.resource.data)
        && isValidCreate(id, ['senderId', 'channel', 'clientTempId', 'sentAt', 'body', 'hasPhoto', 'photoUrl']);
      allow update: if canWriteMessage(request.resource.data)
        && isValidUpdate(['body', 'photoUrl']);
    }

    // Setting readAt is part of viewing, so it requires no subscription.
    match /notifications/{id} {
      function isRecipient(notification) {
        return isMember(notification)
          && notification.ownerId == request.auth.uid
          && (getCaller().role == 'owner' || notification.recipientRole == 'crew');
      }

      allow read: if isRecipient(resource.data);
      allow update: if isRecipient(resource.data)
        && isValidUpdate(['readAt'])
        && isEpochMs(request.resource.data.readAt);
    }

    // Collections that only the server writes.

    match /members/{uid} {
      // A missing or inactive record is how a phone learns that it has no access.
      allow get: if request.auth != null && request.auth.uid == uid;
      allow read: if isMember(resource.data);
    }

    match /workOrders/{id} {
      allow read: if hasOwnerRole(resource.data)
        || (isMember(resource.data) && request.auth.uid in resource.data.assigneeIds);
    }

    match /invites/{id} {
      allow read: if hasOwnerRole(resource.data);
    }

    match /payments/{id} {
      allow read: if hasOwnerRole(resource.data);
    }

    match /archiveItems/{id} {
      allow read: if hasOwnerRole(resource.data);
    }

    match /archiveJobs/{id} {
      allow read: if hasOwnerRole(resource.data);
    }
  }
}
