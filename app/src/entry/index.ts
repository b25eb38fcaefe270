// The installed watch app starts from app/watch/index.ts instead.
import './phone';
