import { useLocation, useNavigate } from 'react-router';

interface CodeEmailState {
  /** The address whose code the page is asking for, or null before one is sent. */
  codeEmail: string | null;
  setCodeEmail: (email: string | null) => void;
}

/** Kept in the history entry, because a phone may reload the tab while its user reads the email. */
export function useCodeEmail(): CodeEmailState {
  const { pathname, search, state } = useLocation();
  const navigate = useNavigate();
  return {
    codeEmail: state?.codeEmail ?? null,
    setCodeEmail: (codeEmail) =>
      void navigate(
        { pathname, search },
        { replace: true, state: { codeEmail } },
      ),
  };
}
