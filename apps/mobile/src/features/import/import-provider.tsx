import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useIsOnline } from '../../api/session-provider';
import { useArchiveChanged } from '../../api/use-archive-changed';
import { useUser } from '../../api/user-provider';
import { createRequiredContext } from '../../lib/required-context';
import { useServices } from '../../services';
import { createImportJobs, type ImportJobs } from './import-jobs';
import { createImportJournal } from './import-journal';

const [JobsContext, useImportJobs] = createRequiredContext<ImportJobs>('Imports');
export { useImportJobs };

/** Sits above the navigation, so that an import goes on whichever screen is open. */
export function ImportProvider({ children }: { children: ReactNode }): ReactElement {
  const { platform, api } = useServices();
  const user = useUser();
  const isOnline = useIsOnline();
  const archiveChanged = useArchiveChanged();
  const [journal] = useState(() => createImportJournal(platform, api, user.id));
  const [jobs] = useState(() => createImportJobs(api, journal));

  const settleInterrupted = useEffectEvent(async () => {
    if ((await journal.settle()) > 0) await archiveChanged();
  });
  useEffect(() => {
    if (isOnline) void settleInterrupted();
  }, [isOnline]);

  useEffect(() => jobs.cancelAll, [jobs]);

  return <JobsContext value={jobs}>{children}</JobsContext>;
}
