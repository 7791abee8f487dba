import { toRecordWrite } from '../../packages/core/src/sync/batches';

/** Makes the server lie to `device`: `alter` may change each successful JSON response of `path` in place. */
export function alterResponses(device, path, alter) {
  device.interceptor = async (requestPath, _request, forward) => {
    const response = await forward();
    if (requestPath !== path || !response.ok) return response;
    const body = await response.json();
    await alter(body);
    return Response.json(body);
  };
}

export function alterPulls(device, alter) {
  alterResponses(device, '/api/sync/pull', alter);
}

/** A record's queued changes, in the form in which the device would push them. */
export function getQueuedWrite(device, record) {
  return toRecordWrite(device.session.outbox.get(record.id)).write;
}

/** Hands a write straight to `recipient`, as a server that skips its own checks would. */
export async function deliverUnchecked(write, recipient) {
  const revisions = write.revisions.map(({ signed, ciphertext, wraps }) => {
    const wrap = wraps.find(({ recipientId }) => recipientId === recipient.memberId);
    return { signed, receivedAt: Date.now() + 1000, content: wrap ? { ciphertext, wrap } : null };
  });
  alterPulls(recipient, (page) =>
    page.records.push({
      id: write.recordId,
      parentId: write.parentId,
      access: 'readable',
      grants: write.grants,
      revisions,
    }),
  );
  await recipient.sync();
  recipient.interceptor = undefined;
}

/** Signs a changed copy of a message with `signer`. */
export function resignMessage(signer, purpose, signed, changes) {
  return signer.signJson(purpose, { ...JSON.parse(signed.body), ...changes });
}

export function getSyncStatus(device) {
  return device.session.sync.status.getValue();
}
