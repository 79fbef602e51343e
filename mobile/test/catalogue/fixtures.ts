import { aLot, anImage, MANDI } from '../support/fixtures';

export const SESSION_ID = aLot().sessionId;

export const aSession = ({ lotCounts = {}, ...changes } = {}) => ({
  id: SESSION_ID,
  mandiId: MANDI.id,
  mandi: MANDI,
  fruit: 'Apple',
  startsAt: '2026-03-31T19:00:00.000Z',
  status: 'live',
  operatorId: 'operator',
  lotCount: 3,
  nextLotNo: 4,
  lotCounts: { draft: 3, live: 0, sold: 0, unsold: 0, withdrawn: 0, rejected: 0, ...lotCounts },
  crates: 150,
  soldPaise: 0,
  cover: anImage(),
  ...changes,
});

export const aDraft = (lotNo, changes = {}) =>
  aLot({ id: `lot-${lotNo}`, lotNo, status: 'draft', seq: 0, endsAt: null, ...changes });
