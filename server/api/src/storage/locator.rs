use async_trait::async_trait;
use homestand_domain::model::{
    AnnouncementId, DivisionId, EventId, FieldId, GameId, PoolId, TeamId, TierId,
};
use sea_orm::{DatabaseConnection, DbErr, EntityTrait, QuerySelect};
use uuid::Uuid;

use crate::entities::{announcement, division, field, game, pool, team, tier};

/// The id of an event, or of a resource that belongs to one.
#[async_trait]
pub trait EventLocator: Send {
    async fn find_event_id(self, database: &DatabaseConnection) -> Result<Option<EventId>, DbErr>;
}

#[async_trait]
impl EventLocator for EventId {
    async fn find_event_id(self, _: &DatabaseConnection) -> Result<Option<EventId>, DbErr> {
        Ok(Some(self))
    }
}

macro_rules! implement_locators {
    ($($id_type:ty => $entity:ident),+) => {$(
        #[async_trait]
        impl EventLocator for $id_type {
            async fn find_event_id(
                self,
                database: &DatabaseConnection,
            ) -> Result<Option<EventId>, DbErr> {
                let event_id: Option<Uuid> = $entity::Entity::find_by_id(self.0)
                    .select_only()
                    .column($entity::Column::EventId)
                    .into_tuple()
                    .one(database)
                    .await?;
                Ok(event_id.map(EventId))
            }
        }
    )+};
}

implement_locators!(
    AnnouncementId => announcement,
    DivisionId => division,
    FieldId => field,
    GameId => game,
    PoolId => pool,
    TeamId => team,
    TierId => tier
);
