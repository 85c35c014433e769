//! One-time sign-in codes. Nothing here depends on whether the address has an account.

use jiff::SignedDuration;
use lettre::Address;
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{ColumnTrait, EntityTrait, ExprTrait, IntoActiveModel, Iterable, QueryFilter};

use crate::entities::sign_in_code::{Column, Entity, Model};
use crate::errors::{ApiResult, RequestError};
use crate::state::AppState;
use crate::storage::to_database_time;

pub const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(10);
const MAX_ATTEMPT_COUNT: u8 = 5;

/// Emails a new code, which replaces any earlier code of `email`.
pub async fn send_code(state: &AppState, email: &Address) -> ApiResult<()> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let row = Model {
        email: email.to_string(),
        code_hash: state.hasher.hash_secret(&code).await?,
        attempt_count: 0,
        expires_at: to_database_time(state.clock.now() + CODE_LIFETIME),
    };
    Entity::insert(row.into_active_model())
        .on_conflict(OnConflict::new().update_columns(Column::iter()).to_owned())
        .exec_without_returning(&state.database)
        .await?;
    let result = state.mailer.send_sign_in_code(email, &code).await;
    result.map_err(|error| {
        // An SMTP reply can quote the recipient.
        let error = error.to_string().replace(&email.to_string(), "[recipient]");
        tracing::error!(error, "sending a sign-in code failed");
        RequestError::MailUnavailable.into()
    })
}

/// Succeeds once for the current code of `email`. Spaces and dashes in `typed_code` are ignored.
pub async fn consume_code(state: &AppState, email: &Address, typed_code: &str) -> ApiResult<()> {
    let row = Entity::find_by_id(email.to_string())
        .filter(Column::ExpiresAt.gt(to_database_time(state.clock.now())))
        .one(&state.database)
        .await?
        .ok_or(RequestError::InvalidSignInCode)?;
    let is_same_row = Column::Email
        .eq(&row.email)
        .and(Column::CodeHash.eq(&row.code_hash));

    // The attempt is counted before it is checked, so concurrent guesses share the limit.
    let counted = Entity::update_many()
        .col_expr(Column::AttemptCount, Expr::col(Column::AttemptCount).add(1))
        .filter(is_same_row.clone())
        .filter(Column::AttemptCount.lt(MAX_ATTEMPT_COUNT))
        .exec(&state.database)
        .await?;
    let code = typed_code.replace(|character: char| !character.is_alphanumeric(), "");
    if counted.rows_affected == 0 || !state.hasher.verify_secret(&code, &row.code_hash).await? {
        return Err(RequestError::InvalidSignInCode.into());
    }

    let deleted = Entity::delete_many()
        .filter(is_same_row)
        .exec(&state.database)
        .await?;
    if deleted.rows_affected == 0 {
        return Err(RequestError::InvalidSignInCode.into());
    }
    Ok(())
}
