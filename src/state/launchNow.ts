import { watchBrowserHistory } from '@/services/browserHistory';
import { takeAccessKey } from '@/services/sync/accessKey';

import { launch } from './launch';

// All three must come before the router starts.
takeAccessKey();
watchBrowserHistory();
void launch();
