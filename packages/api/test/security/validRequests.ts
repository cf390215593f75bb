import { assignerRequests } from './assignerRequests.js';
import type { Fixture } from './fixture.js';
import { accountRequests, ownerRequests, publicRequests } from './personalRequests.js';
import { type ApiRequest, type RequestTable, sendRequest } from './requests.js';

/** A valid request for every route. A new route needs an entry in the table that matches who may call it. */
export const validRequests: RequestTable = { ...publicRequests, ...accountRequests, ...ownerRequests, ...assignerRequests };

/** Sends `request` as the user for whom the route's valid request is meant. */
export function sendAsAuthorizedUser(
    fixture: Fixture,
    operationId: string,
    request: ApiRequest = validRequests[operationId](fixture)
) {
    const sender = request.sender ?? (operationId in assignerRequests ? 'assigner' : 'official');
    return sendRequest(fixture[sender].api, operationId, request);
}
