/** What is left of one entry: due if above zero, unspent credit if below. */
export interface OpenItem {
  entryId: string;
  buyerId: string;
  entryNo: number;
  refId: string | null;
  openPaise: number;
}

interface Settlement {
  creditEntryId: string;
  debitEntryId: string;
  amountPaise: number;
}

/** Works out which of one buyer's credits pay which debits. It does no I/O. */
export class Account {
  readonly settlements: Settlement[] = [];
  readonly changed = new Set<OpenItem>();

  constructor(private readonly items: OpenItem[]) {}

  add(item: OpenItem): OpenItem {
    this.items.push(item);
    this.changed.add(item);
    return item;
  }

  /** The account's own copy of an entry, which may have been settled in full. */
  recall(entry: Omit<OpenItem, 'openPaise'>): OpenItem {
    return (
      this.items.find((item) => item.entryId === entry.entryId) ??
      this.add({ ...entry, openPaise: 0 })
    );
  }

  findByRef(refId: string): OpenItem | undefined {
    return this.items.find((item) => item.refId === refId);
  }

  /** Pays as much of the debit as the credit allows. */
  settle(credit: OpenItem, debit: OpenItem): void {
    const amountPaise = Math.min(-credit.openPaise, debit.openPaise);
    if (amountPaise > 0) this.move(credit, debit, amountPaise);
  }

  reopen(credit: OpenItem, debit: OpenItem, amountPaise: number): void {
    this.move(credit, debit, -amountPaise);
  }

  /** Leaves the account with dues or an advance, never both. */
  settleOldestFirst(): void {
    const oldestFirst = this.items.toSorted((a, b) => a.entryNo - b.entryNo);
    const debits = oldestFirst.filter((item) => item.openPaise > 0);
    for (const credit of oldestFirst.filter((item) => item.openPaise < 0)) {
      for (const debit of debits) {
        if (credit.openPaise === 0) break;
        this.settle(credit, debit);
      }
    }
  }

  private move(credit: OpenItem, debit: OpenItem, amountPaise: number): void {
    credit.openPaise += amountPaise;
    debit.openPaise -= amountPaise;
    this.changed.add(credit).add(debit);
    this.settlements.push({
      creditEntryId: credit.entryId,
      debitEntryId: debit.entryId,
      amountPaise,
    });
  }
}
