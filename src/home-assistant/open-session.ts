import type { Credentials } from '@/storage/credentials';
import { connect } from './connect';
import { diagnose } from './diagnose';
import { requireApprovedNetwork } from './plain-http';
import type { Session } from './session';

/** All that it takes to sign in. Without `approvedNetworks`, those of the stored account count. */
export type Access = Credentials & { baseUrl: string; approvedNetworks?: string[] };

/** Signs in where the plain-http rule allows it. Fails only with a `ConnectionError` that names the cause. */
export async function openSession(access: Access): Promise<Session> {
  try {
    await requireApprovedNetwork(access.baseUrl, access.approvedNetworks);
    return await connect(access.baseUrl, access);
  } catch (error) {
    throw await diagnose(error, access.baseUrl, access);
  }
}
