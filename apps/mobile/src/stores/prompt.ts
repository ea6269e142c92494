import { createStore, type StoreApi, useStore } from "zustand";

/** A dialog that code can await. A component at the root shows the request and answers it. */
export interface Prompt<Request, Answer> {
  ask(request: Request): Promise<Answer>;
  answer(answer: Answer): void;
  store: StoreApi<{ request: Request | null }>;
}

/** `dismissed` answers a request that a newer one replaces. */
export function createPrompt<Request, Answer>(dismissed: Answer): Prompt<Request, Answer> {
  const store = createStore<{ request: Request | null }>(() => ({ request: null }));
  let settle: ((answer: Answer) => void) | null = null;
  return {
    store,
    ask(request) {
      settle?.(dismissed);
      store.setState({ request });
      return new Promise((resolve) => {
        settle = resolve;
      });
    },
    answer(answer) {
      store.setState({ request: null });
      settle?.(answer);
    },
  };
}

export function usePrompt<Request, Answer>(prompt: Prompt<Request, Answer>): Request | null {
  return useStore(prompt.store, (state) => state.request);
}
