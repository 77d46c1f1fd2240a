import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';

const IsModalOpenContext = createContext(false);
const SetIsModalOpenContext = createContext<((isOpen: boolean) => void) | null>(null);

export function ModalStateProvider({ children }: PropsWithChildren) {
  const [isModalOpen, setIsModalOpen] = useState(false);
  return (
    <SetIsModalOpenContext value={setIsModalOpen}>
      <IsModalOpenContext value={isModalOpen}>{children}</IsModalOpenContext>
    </SetIsModalOpenContext>
  );
}

export function useIsModalOpen(): boolean {
  return useContext(IsModalOpenContext);
}

/** Marks a modal as open for as long as the calling component is mounted. */
export function useRegisterModal(): void {
  const setIsModalOpen = useContext(SetIsModalOpenContext);
  useEffect(() => {
    setIsModalOpen?.(true);
    return () => setIsModalOpen?.(false);
  }, [setIsModalOpen]);
}
