mod database_outage;
mod process_kill;
mod stalled_clients;
mod two_instances;
