import {randomUUID} from 'node:crypto';
import {claimLogo} from '../files/logos.js';
import {createRecord, readRecord} from '../firestore/records.js';
import {startMembership} from '../members/memberRecords.js';
import {OperationError} from '../operations/OperationError.js';
import {INITIAL_BUSINESS_FIELDS} from './initialFields.js';

/** A repeated request returns the caller's business and changes nothing. */
export function createBusiness(context, {ownerName, ...content}) {
  const {db, clock} = context;
  const {uid} = context.user;
  const memberRef = db.doc(`members/${uid}`);

  return db.runTransaction(async transaction => {
    const memberSnapshot = await transaction.get(memberRef);
    const member = readRecord(memberSnapshot);
    if (member?.active && member.role === 'owner') {
      return {businessId: member.businessId};
    }
    if (member?.active) {
      throw new OperationError(
        'already-a-member',
        `uid ${uid} is a member of businessId ${member.businessId}`,
      );
    }

    const businessId = randomUUID();
    const createdAt = clock.now();
    if (content.logoUrl) {
      await claimLogo(db, transaction, {
        logoUrl: content.logoUrl,
        uploaderId: uid,
        businessId,
      });
    }
    createRecord(transaction, db.doc(`businesses/${businessId}`), {
      ...content,
      ...INITIAL_BUSINESS_FIELDS,
      businessId,
      ownerId: uid,
      createdAt,
    });
    startMembership(context, transaction, {
      memberSnapshot,
      businessId,
      name: ownerName,
      role: 'owner',
    });
    return {businessId};
  });
}
