/** Slim bars above the staff's tabs. Each renders nothing while it has nothing to show. */
export function TabAccessories() {
  return <></>;
}
