mod database_outage;
mod process_kill;
mod two_instances;
