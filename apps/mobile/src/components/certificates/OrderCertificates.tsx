import type { ReactNode } from 'react';

// TODO: a titled section with the order's certificates, hidden while there are none
export function OrderCertificates({ orderId }: { orderId: string }): ReactNode {
  void orderId;
  return null;
}
