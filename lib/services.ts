// Each of these follows `signals` from the moment that it is loaded.
import './chat/service';
import './files/service';
import './location/service';
import './notifications/service';
import './showDay/service';
import './tasks/ticking';
import './openLibrary';
