import type { AppContext } from '../src/context.js';
import { type SignIn, signInSchema } from '../src/schemas/auth.schema.js';
import { signInUser } from '../src/services/accounts/signInCodes.js';

/** Signs in without a code. `displayName` is given only to an account that has no name. */
export async function signInWithoutCode({ db, clock }: AppContext, email: string, displayName?: string | null): Promise<SignIn> {
    const { token, user } = await signInUser(db, email, clock.now());
    if (user.display_name || !displayName) return signInSchema.parse({ token, user });
    await db.updateTable('users').set({ display_name: displayName }).where('id', '=', user.id).execute();
    return signInSchema.parse({ token, user: { ...user, display_name: displayName } });
}
