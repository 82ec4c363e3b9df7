export interface IPurchase {
  weekId: string;
  bought: boolean;
  tickets: number;
  /** In won. Prizes pass 32 bits. */
  spent: number;
  won: number;
}
