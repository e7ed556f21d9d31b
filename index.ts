// First, because the system can start the task with no screen, and unregisters a task that is not defined.
import './lib/app/hikeTask';
import 'expo-router/entry';
