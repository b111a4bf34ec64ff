import {idSchema} from '../../domain/schemas/fields.js';
import {authenticateRequest} from '../http/authenticateRequest.js';
import {authorizeCaller} from '../operations/authorizeCaller.js';
import {OperationError} from '../operations/OperationError.js';
import {parseInput} from '../operations/parseInput.js';
import {canReadFile} from './canReadFile.js';
import {getFile} from './fileStorage.js';
import {isUnclaimedLogo} from './logos.js';
import {sendFile} from './sendFile.js';

/** A file that the caller may not read is reported as not found. */
export async function downloadMedia(context, request, response) {
  const {db} = context;
  const user = await authenticateRequest(context, request);
  const fileId = parseInput(idSchema, request.params.fileId);
  const file = await getFile(db, fileId);

  if (!isUnclaimedLogo(file, user.uid)) {
    const {member} = await authorizeCaller(context, user, {
      access: 'member',
      requiresSubscription: false,
    });
    if (!file || !(await canReadFile(db, member, file))) {
      throw new OperationError(
        'not-found',
        `fileId ${fileId} does not exist for uid ${user.uid}`,
      );
    }
  }
  await sendFile(db, file, request, response);
}
