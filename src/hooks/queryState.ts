export interface QueryState<Data> {
  /** Undefined until the first load succeeds. It keeps its value while a reload is pending. */
  data: Data | undefined;
  errorMessage: string | null;
  retryQuery: () => void;
}
