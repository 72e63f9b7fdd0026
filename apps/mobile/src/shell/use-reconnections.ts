import { isOnline, onConnectionChange } from "@football/client/connection";
import { useEffect, useState } from "react";
import { onNetworkChange } from "../device/network";

/** Counts the server's returns and the changes of network, which may pass between two requests. */
export function useReconnections(): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const add = (): void => setCount((before) => before + 1);
    const stops = [onConnectionChange(() => isOnline() && add()), onNetworkChange(add)];
    return () => stops.forEach((stop) => stop());
  }, []);
  return count;
}
