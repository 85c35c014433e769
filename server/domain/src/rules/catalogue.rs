//! The presets and tiebreaker sets in `catalogue/`, embedded at compile time.

use std::sync::LazyLock;

use include_dir::{Dir, include_dir};
use serde::Serialize;
use serde::de::DeserializeOwned;
use utoipa::ToSchema;

use super::{Preset, TiebreakerSet};
use crate::errors::{DomainResult, RulesError};

static PRESET_FILES: Dir = include_dir!("$CARGO_MANIFEST_DIR/catalogue/presets");
static TIEBREAKER_SET_FILES: Dir = include_dir!("$CARGO_MANIFEST_DIR/catalogue/tiebreaker_sets");

static CATALOGUE: LazyLock<Catalogue> = LazyLock::new(|| Catalogue {
    presets: parse_files(&PRESET_FILES),
    tiebreaker_sets: parse_files(&TIEBREAKER_SET_FILES),
});

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Catalogue {
    pub presets: Vec<Preset>,
    pub tiebreaker_sets: Vec<TiebreakerSet>,
}

pub fn get_catalogue() -> &'static Catalogue {
    &CATALOGUE
}

impl Catalogue {
    pub fn get_preset(&self, preset_id: &str) -> DomainResult<&Preset> {
        let preset = self.presets.iter().find(|preset| preset.id == preset_id);
        Ok(preset.ok_or_else(|| RulesError::UnknownPreset {
            preset_id: preset_id.to_owned(),
        })?)
    }

    pub fn get_tiebreaker_set(&self, set_id: &str) -> DomainResult<&TiebreakerSet> {
        let set = self.tiebreaker_sets.iter().find(|set| set.id == set_id);
        Ok(set.ok_or_else(|| RulesError::UnknownTiebreakerSet {
            tiebreaker_set_id: set_id.to_owned(),
        })?)
    }
}

fn parse_files<T: DeserializeOwned>(directory: &Dir) -> Vec<T> {
    directory
        .files()
        .map(|file| {
            serde_json::from_slice(file.contents())
                .unwrap_or_else(|error| panic!("catalogue file {:?}: {error}", file.path()))
        })
        .collect()
}
