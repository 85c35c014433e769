mod database_outage;
mod process_kill;
