import { useEffect, useState } from "react";
import type { Product } from "@/lib/model/billing";
import { billing } from "@/services/billing";

interface Products {
  /** Null until the store has answered. Prices once shown stay through a later failure. */
  products: Product[] | null;
  failed: boolean;
  reload: () => void;
}

export function useProducts(): Products {
  const [products, setProducts] = useState<Product[] | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState(-1);
  useEffect(() => {
    billing.getProducts().then(setProducts, () => setFailedAttempt(attempt));
  }, [attempt]);
  return {
    products,
    failed: !products && failedAttempt === attempt,
    reload: () => setAttempt(attempt + 1),
  };
}
