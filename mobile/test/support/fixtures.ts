export const inSeconds = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();

export const MANDI = {
  id: '00000000-0000-4000-8000-00000000a001',
  name: 'Azadpur',
  city: 'Delhi',
  state: 'Delhi',
  timezone: 'Asia/Kolkata',
};

export const aBuyer = (changes = {}) => ({
  id: '00000000-0000-4000-8000-00000000b001',
  role: 'buyer',
  phone: '+919876543210',
  email: null,
  name: null,
  buyerStatus: 'approved',
  profile: {
    businessName: 'Test Traders',
    gstNo: null,
    contactName: 'Test Buyer',
    homeMandiIds: [MANDI.id],
  },
  mandiId: null,
  language: 'en',
  mutedAlerts: [],
  ...changes,
});

const staff = { buyerStatus: null, profile: null, name: 'Test Staff' };

export const anOperator = (changes = {}) =>
  aBuyer({
    ...staff,
    id: '00000000-0000-4000-8000-00000000b002',
    role: 'operator',
    mandiId: MANDI.id,
    ...changes,
  });

export const anAdmin = (changes = {}) =>
  aBuyer({ ...staff, id: '00000000-0000-4000-8000-00000000b003', role: 'admin', ...changes });

export const anImage = (id = 'image-1', changes = {}) => ({
  id,
  url: `/photos/${id}.jpg`,
  galleryUrl: `/photos/${id}-gallery.jpg`,
  thumbnailUrl: `/photos/${id}-thumbnail.jpg`,
  placeholder: 'data:image/png;base64,',
  width: 1600,
  height: 1200,
  label: null,
  createdAt: inSeconds(-600),
  ...changes,
});

/** Live for two more minutes with no bids: 50 crates from ₹400, in steps of ₹10. */
export const aLot = (changes = {}) => ({
  id: '00000000-0000-4000-8000-00000000c001',
  sessionId: '00000000-0000-4000-8000-00000000d001',
  startsAt: inSeconds(-60),
  mandi: { id: MANDI.id, name: MANDI.name, city: MANDI.city },
  lotNo: 1,
  fruit: 'Apple',
  variety: 'Royal Delicious',
  grade: 'A',
  size: 'L',
  crates: 50,
  netWeightKg: 1000,
  startPricePaise: 400_00,
  minIncrementPaise: 10_00,
  notes: null,
  closedAt: null,
  images: [anImage()],
  seq: 1,
  status: 'live',
  endsAt: inSeconds(120),
  highBidId: null,
  pricePerCratePaise: null,
  highBidderNo: null,
  bidCount: 0,
  myBidderNo: null,
  myTopPricePaise: null,
  watched: false,
  purchaseId: null,
  leaderName: null,
  relistedAsId: null,
  ...changes,
});

export const aCredit = ({
  creditLimitPaise = 1_00_000_00,
  outstandingPaise = 0,
  holds = [],
} = {}) => {
  const heldPaise = holds.reduce((sum, hold) => sum + hold.heldPaise, 0);
  const availablePaise = creditLimitPaise - outstandingPaise - heldPaise;
  return { creditLimitPaise, outstandingPaise, heldPaise, availablePaise, holds };
};

export const aPage = (items, extra = {}) => ({ items, nextCursor: null, ...extra });
