use homestand_domain::errors::{DomainResult, InputError};
use homestand_domain::text::{parse_line, require_text};
use lettre::Address;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter};
use uuid::Uuid;

use crate::entities::director::{Column, Entity, Model};
use crate::errors::{ApiResult, RequestError};
use crate::state::AppState;
use crate::storage::to_database_time;

const MAX_EMAIL_LENGTH: usize = 254;

/// Returns the lowercase address, which identifies an account.
pub fn parse_email(text: &str) -> DomainResult<Address> {
    let email = parse_line("email", &text.to_lowercase(), MAX_EMAIL_LENGTH)?;
    require_text("email", email)?.parse().map_err(|_| {
        let (field, reason) = ("email".to_owned(), "expected an email address".to_owned());
        InputError::InvalidValue { field, reason }.into()
    })
}

/// The first sign-in creates the account.
pub async fn find_or_create_account(state: &AppState, email: &Address) -> ApiResult<Model> {
    let account = Model {
        id: Uuid::new_v4(),
        email: email.to_string(),
        created_at: to_database_time(state.clock.now()),
    };
    let keep_existing = OnConflict::new().update_column(Column::Email).to_owned();
    Entity::insert(account.into_active_model())
        .on_conflict(keep_existing)
        .exec_without_returning(&state.database)
        .await?;
    let query = Entity::find().filter(Column::Email.eq(email.to_string()));
    let account = query.one(&state.database).await?;
    Ok(account.ok_or(RequestError::Unauthenticated)?)
}

pub async fn get_account(state: &AppState, director_id: Uuid) -> ApiResult<Model> {
    let account = Entity::find_by_id(director_id).one(&state.database).await?;
    Ok(account.ok_or(RequestError::Unauthenticated)?)
}

/// Deletes the account and, through foreign keys, its sessions and events.
pub async fn delete_account(state: &AppState, director_id: Uuid) -> ApiResult<()> {
    Entity::delete_by_id(director_id)
        .exec(&state.database)
        .await?;
    state.event_store.poll_heads().await
}
