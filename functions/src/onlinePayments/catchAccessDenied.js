/**
 * Resolves to null if `request` fails because the account's holder has revoked
 * the platform's access at the processor.
 */
export async function catchAccessDenied(request) {
  try {
    return await request;
  } catch (error) {
    if (error.code === 'processor-access-denied') {
      return null;
    }
    throw error;
  }
}
