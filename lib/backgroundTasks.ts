// The system starts these without any screen, so they are defined before React is.
import './location/backgroundTask';
import './notifications/backgroundTask';
import './services';
