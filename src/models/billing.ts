export interface Plan {
  id: string;
}
export interface Entitlement {
  source: 'trial' | 'store' | 'club';
  active: boolean;
  expiresAt: string | null;
}
